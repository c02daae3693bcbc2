import { useTranslation } from 'react-i18next'

import GiftItemEditor from '@/components/gifts/GiftItemEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useCatalogIdea } from '@/hooks/useCatalog'
import { getChoice, getIdeaId, toCatalogGiftInput } from '@/lib/catalog'

/** The editor of a new gift, filled in from a catalogue item. */
export default function CatalogItemEditor({ catalogId }: { catalogId: string }) {
  const { t } = useTranslation()
  return (
    <LoadedScreen title={t('gifts.editor.new')} query={useCatalogIdea(getIdeaId(catalogId))}>
      {(idea) => (
        <GiftItemEditor
          draft={{ ...toCatalogGiftInput(getChoice(idea, catalogId)), category: idea.category, picture: idea.picture }}
        />
      )}
    </LoadedScreen>
  )
}
