import BugOff from 'lucide-react-native/icons/bug-off'
import Globe from 'lucide-react-native/icons/globe'
import MapPin from 'lucide-react-native/icons/map-pin'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'

import { ArticleScreen, type ArticleTopic } from './components/ArticleScreen'

const TOPICS: ArticleTopic[] = [
  {
    title: 'Your records stay on this phone',
    icon: Smartphone,
    paragraphs: [
      'There is no account. Your spots, estimates, settings and downloaded regulations are stored only here, and are kept out of iCloud and Google backups.',
      'That also means they can’t be recovered if you delete Tailspot or lose the phone.'
    ]
  },
  {
    title: 'Your location',
    icon: MapPin,
    paragraphs: [
      'Tailspot asks for your location when you open a map, and uses it only while a map or the spot editor is open. It is saved only in a spot that you choose to save.'
    ]
  },
  {
    title: 'What Tailspot connects to',
    icon: Globe,
    paragraphs: [
      'Our own server, to check for updates and download regulations, fish and places. Like any website, it sees your internet address and the files requested.',
      'Google Maps, while the street map is showing. Google sees the area on screen, under its own privacy policy. The offline chart contacts nobody.',
      'Directions and agency links open in other apps, and only when you tap them.'
    ]
  },
  {
    title: 'No tracking',
    icon: BugOff,
    paragraphs: [
      'Tailspot has no ads or analytics, and this version sends no crash reports. If a later version does, it will follow your setting and never include your location or notes.'
    ]
  }
]

export function PrivacyScreen(): ReactElement {
  return <ArticleScreen title="Privacy" topics={TOPICS} />
}
