import { Page, ScrollBody } from '../../components';
import { AccountSection } from './components/AccountSection';
import { NotificationSection } from './components/NotificationSection';
import { PreferenceSection } from './components/PreferenceSection';
import { PremiumSection } from './components/PremiumSection';
import { StorageSection } from './components/StorageSection';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <ScrollBody>
        <AccountSection />
        <PreferenceSection />
        <NotificationSection />
        <PremiumSection />
        <StorageSection />
      </ScrollBody>
    </Page>
  );
}
