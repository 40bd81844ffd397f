import { StatusBar } from 'expo-status-bar'
import DatabaseIcon from 'lucide-react-native/icons/database'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Modal } from 'react-native'

import { Button } from '@/components/Button'
import { MessageView } from '@/components/MessageView'
import { Screen } from '@/components/Screen'
import { useServices } from '@/contexts/services'

/** Renders the app at once, and covers it with an explanation when the database does not open. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactElement {
  const { database } = useServices()
  const [failureCount, setFailureCount] = useState(0)

  useEffect(() => {
    database.openDatabase().catch(() => setFailureCount(1))
  }, [database])

  function retryOpening(): void {
    database.openDatabase().then(
      () => setFailureCount(0),
      () => setFailureCount(count => count + 1)
    )
  }

  return (
    <>
      {children}
      {failureCount > 0 && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Saved data problem"
          onRequestClose={() => setFailureCount(0)}
        >
          <StatusBar style="auto" />
          <Screen>
            <MessageView
              icon={DatabaseIcon}
              title={failureCount === 1 ? 'Your saved data won’t open' : 'It still won’t open'}
              message="Nothing has been deleted. Free some space, restart your phone or update Tailspot, then try again. Fish ID, Knots and Measurement work without it."
            >
              <Button label="Try again" onPress={retryOpening} />
              <Button label="Continue without it" variant="link" onPress={() => setFailureCount(0)} />
            </MessageView>
          </Screen>
        </Modal>
      )}
    </>
  )
}
