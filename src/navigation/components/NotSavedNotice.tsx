import { useIsFocused } from '@react-navigation/native';
import { Notice } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retrySave, selectSaveFailed } from '../../store/persistence';

export function NotSavedNotice() {
  const dispatch = useAppDispatch();
  const failed = useAppSelector(selectSaveFailed);
  const focused = useIsFocused();
  if (!failed || !focused) {
    return null;
  }
  return (
    <Notice
      icon="content-save-alert-outline"
      message="Not saved. This phone may be out of space."
      action={{ label: 'Retry', onPress: () => dispatch(retrySave()) }}
    />
  );
}
