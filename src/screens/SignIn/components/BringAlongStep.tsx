import { useState } from 'react';
import {
  ActionButton,
  PageCard,
  Divider,
  FormPage,
  Row,
} from '../../../components';
import { TITLE } from '../helpers';
import { StepIntro } from './StepIntro';

interface Props {
  owner: string;
  onDone(bringAlong: boolean): void;
}

/** Asks what becomes of the data on this phone, which belongs to another account. */
export function BringAlongStep({ owner, onDone }: Props) {
  const [bringAlong, setBringAlong] = useState(false);

  const option = (value: boolean, title: string, detail: string) => {
    const chosen = value === bringAlong;
    return (
      <Row
        role="radio"
        aria-checked={chosen}
        icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? 'accentStrong' : undefined}
        title={title}
        detail={detail}
        onPress={() => setBringAlong(value)}
      />
    );
  };

  return (
    <FormPage
      title={TITLE}
      footer={
        <ActionButton
          grow
          label="Continue"
          onPress={() => onDone(bringAlong)}
        />
      }
    >
      <StepIntro icon="account-switch-outline" title="Data on this phone">
        The lists, portfolios, charts and alerts here belong to {owner}. Either
        way, they return when that account signs in again.
      </StepIntro>
      <PageCard flush role="radiogroup" aria-label="Data on this phone">
        {option(false, 'Set it aside', 'Show only your account’s own data.')}
        <Divider />
        {option(true, 'Bring it along', 'Add a copy to your account.')}
      </PageCard>
    </FormPage>
  );
}
