import { PageCard, Divider, SectionLabel } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  changeSettings,
  selectSettings,
  type Settings,
} from '../../../store/settings';
import { CHOICES } from '../choices';
import { ChoiceRow } from './ChoiceRow';

export function PreferenceSection() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  const bind = <Name extends keyof Settings>(name: Name) => ({
    choices: CHOICES[name],
    value: settings[name],
    onChoose: (value: Settings[Name]) =>
      dispatch(changeSettings({ [name]: value })),
  });

  return (
    <>
      <SectionLabel>Preferences</SectionLabel>
      <PageCard flush>
        <ChoiceRow
          icon="palette-outline"
          title="Theme"
          note="A chart can also have a theme of its own"
          {...bind('theme')}
        />
        <Divider />
        <ChoiceRow
          icon="chart-box-outline"
          title="Default chart type"
          note="For charts where you have not chosen one"
          {...bind('defaultChartType')}
        />
        <Divider />
        <ChoiceRow icon="earth" title="Market for search" {...bind('market')} />
        <Divider />
        <ChoiceRow
          icon="cash"
          title="Currency display"
          {...bind('currencyDisplay')}
        />
      </PageCard>
    </>
  );
}
