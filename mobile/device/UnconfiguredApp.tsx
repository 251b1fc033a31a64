import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppText } from '../src/components/base/AppText';
import { Card } from '../src/components/base/Card';
import { EmptyState } from '../src/components/base/EmptyState';
import { Section } from '../src/components/base/ListGroup';
import { Screen } from '../src/components/base/Screen';

/** The whole app of a build whose settings are missing. It contacts no server. */
export function createUnconfiguredApp(invalidSettingNames: string[]): ComponentType {
  return function UnconfiguredApp() {
    return (
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <Screen title="Boresight">
          <EmptyState
            icon="tool"
            title="This build is not set up"
            hint="Show this screen to whoever gave you the app, and ask for a new build."
          />
          <Section title="Missing or invalid" footnote="Set these in mobile/.env and build again.">
            <Card>
              {invalidSettingNames.map((name) => (
                <AppText key={name} variant="monoSmall" selectable>
                  {name}
                </AppText>
              ))}
            </Card>
          </Section>
        </Screen>
      </SafeAreaProvider>
    );
  };
}
