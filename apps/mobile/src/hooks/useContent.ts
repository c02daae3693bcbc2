import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import * as api from '@/lib/api/content'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useRecordForm } from './useRecordForm'
import { useReorder } from './useReorder'
import { useSite } from './useSite'

const storySchema = z.object({ story_html: buildTextSchema(limits.StoryRequest.story_html) })
const tipSchema = z.object({
  title: buildTextSchema(limits.TipInputRequest.title),
  body_html: buildTextSchema(limits.TipInputRequest.body_html),
})

export function useStory() {
  return useQuery(api.buildStoryQuery(useSite().id))
}

export function useStoryForm(storyHtml: string, onSaved: () => void) {
  const site = useSite()
  const update = useApiMutation(['site'], (story: z.infer<typeof storySchema>) => api.updateStory(site.id, story))
  return useApiForm({
    schema: storySchema,
    defaultValues: { story_html: storyHtml },
    save: async (story, changes) => (changes.story_html === undefined ? undefined : update.mutateAsync(story)),
    onSaved,
  })
}

export function useCover() {
  return useQuery(api.buildCoverQuery(useSite().id))
}

export function useSetCover() {
  const site = useSite()
  return useApiMutation(['site'], (mediaId: string | null) => api.setCover(site.id, mediaId))
}

export function useTips() {
  return useQuery(api.buildTipsQuery(useSite().id))
}

export function useTip(tipId: string) {
  return useQuery({
    ...api.buildTipsQuery(useSite().id),
    select: (tips) => tips.find(({ id }) => id === tipId) ?? null,
  })
}

export function useTipForm(tip: api.Tip | undefined, initialTitle: string, onSaved: () => void) {
  const site = useSite()
  return useRecordForm({
    recordId: tip?.id,
    topics: ['tips'],
    schema: tipSchema,
    defaultValues: { title: tip?.title ?? initialTitle, body_html: tip?.body_html ?? '' },
    createRecord: (values, key) => api.createTip(site.id, values, key),
    updateRecord: (tipId, changes) => api.updateTip(site.id, tipId, changes),
    onSaved,
  })
}

export function useDeleteTip() {
  const site = useSite()
  return useApiMutation(['tips'], (tipId: string) => api.deleteTip(site.id, tipId))
}

export function useReorderTips() {
  const site = useSite()
  return useReorder<api.Tip>(api.buildTipsQuery(site.id).queryKey, (ids) => api.reorderTips(site.id, ids))
}
