import { useQuery } from '@tanstack/react-query'
import { isLoaded, loadAsync } from 'expo-font'

import type { Presentation } from '@/lib/api/layouts'
import { TRANSIENT_QUERY } from '@/lib/queryClient'
import { resolveUrl } from '@/lib/urls'

export type LayoutFonts = Record<keyof Presentation['fonts'], string | undefined> & { isSettled: boolean }

/** Loads a layout's fonts from the server. A family is undefined, which means the system font, until it has loaded. */
export function useLayoutFonts({ fonts }: Pick<Presentation, 'fonts'>): LayoutFonts {
  const files = Object.values(fonts)
  const query = useQuery({
    queryKey: ['layout-fonts', ...files.map((file) => file.url)],
    queryFn: async () => {
      await loadAsync(Object.fromEntries(files.map((file) => [file.family, resolveUrl(file.url)])))
      return true
    },
    // The files stay in the device's cache, so loading is worth trying while offline.
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    ...TRANSIENT_QUERY,
  })
  const getFamily = ({ family }: (typeof files)[number]) => (query.data && isLoaded(family) ? family : undefined)

  return {
    display: getFamily(fonts.display),
    accent: getFamily(fonts.accent),
    body: getFamily(fonts.body),
    bold: getFamily(fonts.bold),
    isSettled: !query.isPending,
  }
}
