import Fish from 'lucide-react-native/icons/fish'
import MapPin from 'lucide-react-native/icons/map-pin'
import Palette from 'lucide-react-native/icons/palette'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactElement } from 'react'

import { PLACE_CREDITS } from '@/domain/places/placeCredits'

import { ArticleScreen, type ArticleTopic } from './components/ArticleScreen'

const TOPICS: ArticleTopic[] = [
  {
    title: 'Regulations and records',
    icon: ScrollText,
    paragraphs: [
      'Tailspot’s summaries were compiled by an AI model from state and federal agency pages and from second-hand copies of them, and have not been checked by an agency. Each one lists its sources and their dates.',
      'They are for reference only. The official agency text prevails.'
    ]
  },
  {
    title: 'Fish',
    icon: Fish,
    paragraphs: [
      'Scientific names, families and lengths were checked against FishBase (2023). The descriptions were written by an AI model, and have not been reviewed by a biologist.'
    ]
  },
  {
    title: 'Places and charts',
    icon: MapPin,
    paragraphs: PLACE_CREDITS.map(({ credit, terms }) => `${credit}. ${terms}.`)
  },
  {
    title: 'Artwork',
    icon: Palette,
    paragraphs: [
      'Illustrations drawn for Tailspot.',
      'Barlow typeface: SIL Open Font License. Lucide icons: ISC License.'
    ]
  }
]

export function CreditsScreen(): ReactElement {
  return <ArticleScreen title="Sources and credits" topics={TOPICS} />
}
