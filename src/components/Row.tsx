import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ThemeColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { rowStyles } from './styles/Row.styles';
import { Touchable, type TouchableProps } from './Touchable';
import { useStyles } from './useStyles';

export interface RowProps
  extends Omit<TouchableProps, 'children' | 'contentStyle'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colours the title and the icon. */
  color?: keyof ThemeColors;
  /** Short text at the right, such as a setting's value. */
  value?: string;
  /** Anything else at the right. It is part of the row's press area. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** A control of its own beside the row, such as a drag handle or an icon button. */
  accessory?: ReactNode;
}

/** A line of a card or a sheet. With `onPress` it is a button. */
export function Row({
  title,
  detail,
  icon,
  color,
  value,
  trailing,
  chevron,
  accessory,
  style,
  ...press
}: RowProps) {
  const styles = useStyles(rowStyles);
  const layout = [styles.content, Boolean(accessory) && styles.beforeAccessory];
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-right" size="sm" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {press.onPress ? (
        <Touchable {...press} style={styles.main} contentStyle={layout}>
          {content}
        </Touchable>
      ) : (
        <View testID={press.testID} style={[styles.main, layout]}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}
