import { useNavigation } from '@react-navigation/native';
import { PageCard, Divider, Row, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccount } from '../../../store/account/selectors';
import { RefusedRow } from './account/RefusedRow';
import { SyncRow } from './account/SyncRow';
import { useAccountExits } from './account/useAccountExits';

export function AccountSection() {
  const navigation = useNavigation();
  const { owner, session } = useAppSelector(selectAccount);
  const exits = useAccountExits();
  const openSignIn = () => navigation.navigate('SignIn');

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <PageCard flush testID="account">
        {!owner || session === 'none' ? (
          <Row
            icon="account-circle-outline"
            title="Sign in"
            detail="Back up your data and sync it between phones"
            chevron
            onPress={openSignIn}
          />
        ) : (
          <>
            <Row icon="account-circle-outline" title={owner.email} />
            <Divider />
            <SyncRow />
            <RefusedRow />
            <Divider />
            {session === 'expired' && (
              <>
                <Row
                  icon="login"
                  color="accentStrong"
                  title="Sign in again"
                  chevron
                  onPress={openSignIn}
                />
                <Divider />
              </>
            )}
            <Row
              icon="logout"
              title="Sign out"
              disabled={exits.deleting}
              onPress={exits.askSignOut}
            />
            {session === 'active' && (
              <>
                <Divider />
                <Row
                  icon="account-remove-outline"
                  color="downText"
                  title={
                    exits.deleting ? 'Deleting account…' : 'Delete account'
                  }
                  disabled={exits.deleting}
                  onPress={exits.askDelete}
                />
              </>
            )}
          </>
        )}
      </PageCard>
      {exits.sheets}
    </>
  );
}
