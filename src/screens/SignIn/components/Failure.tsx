import { Notice } from '../../../components';

/** Why a step failed, when the fault is not in what was typed. */
export function Failure({ message }: { message?: string }) {
  return message ? (
    <Notice icon="alert-circle-outline" message={message} />
  ) : null;
}
