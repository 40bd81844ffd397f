import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { Section } from '@/components/Section'
import { SPACING } from '@/constants/theme'
import { StorageCard } from '@/features/Regulations/components/StorageCard'

import { AboutCard } from './components/AboutCard'
import { CrashReportsCard } from './components/CrashReportsCard'
import { PreferencesCard } from './components/PreferencesCard'

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <PreferencesCard />
        <StorageCard />
        <CrashReportsCard />
        <Section title="About">
          <AboutCard />
        </Section>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm } })
