import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useLeaveGuard } from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { selectAccount, selectOtherOwner } from '../../store/account/selectors';
import type { RootState } from '../../store/types';
import { AddressStep } from './components/AddressStep';
import { BringAlongStep } from './components/BringAlongStep';
import { CodeStep } from './components/CodeStep';
import { addressResolver } from './helpers';

const GIVE_UP = {
  title: 'Stop signing in?',
  message: 'Your data stays on this phone, and you can sign in later.',
  cancelLabel: 'Keep going',
  confirmLabel: 'Stop',
};

type Step =
  | { name: 'address' }
  | { name: 'bringAlong'; email: string; owner: string }
  | { name: 'code'; email: string; bringAlong: boolean };

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const store = useStore<RootState>();
  const account = useAppSelector(selectAccount);
  const returning = account.session === 'expired' ? account.owner : null;
  const [step, setStep] = useState<Step>({ name: 'address' });
  // The address lives here, so that it is still typed when the user goes back to correct it.
  const addressForm = useForm({
    resolver: addressResolver,
    defaultValues: { email: returning?.email ?? '' },
  });
  const { prompt, leave } = useLeaveGuard(
    addressForm.formState.isDirty,
    GIVE_UP,
  );

  function afterAddress(email: string) {
    const owner = selectOtherOwner(store.getState(), email);
    setStep(
      owner
        ? { name: 'bringAlong', email, owner }
        : { name: 'code', email, bringAlong: false },
    );
  }

  function afterSignIn() {
    if (navigation.isFocused()) {
      leave();
    }
  }

  return (
    <>
      {step.name === 'address' && (
        <AddressStep form={addressForm} onDone={afterAddress} />
      )}
      {step.name === 'bringAlong' && (
        <BringAlongStep
          owner={step.owner}
          onDone={bringAlong =>
            setStep({ name: 'code', email: step.email, bringAlong })
          }
        />
      )}
      {step.name === 'code' && (
        <CodeStep
          email={step.email}
          bringAlong={step.bringAlong}
          onChangeAddress={() => setStep({ name: 'address' })}
          onDone={afterSignIn}
        />
      )}
      {prompt}
    </>
  );
}
