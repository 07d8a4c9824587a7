import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ChartOverview, TOOLS, type Chart } from '../../../chart';
import {
  AppText,
  Icon,
  IconButton,
  Touchable,
  useStyles,
} from '../../../components';
import type { DrawingEditor } from '../hooks/useDrawingEditor';
import {
  BAR_TEXT,
  dockStyles,
  FULL_TOOLBAR_WIDTH,
} from '../styles/Dock.styles';
import { Dock } from './Dock';
import { InkPicker } from './InkPicker';

interface Props {
  editor: DrawingEditor;
  chart: Chart;
  landscape: boolean;
  onOpenTools(): void;
}

function Strip({ editor, chart }: Pick<Props, 'editor' | 'chart'>) {
  const styles = useStyles(dockStyles);
  const { armed } = editor.chartOptions;
  const narrow = useWindowDimensions().width < FULL_TOOLBAR_WIDTH;
  if (armed) {
    return (
      <View role="status" aria-live="polite" style={styles.hint}>
        <Icon name="gesture-tap" size="sm" color="accentStrong" />
        <AppText
          {...BAR_TEXT}
          numberOfLines={2}
          variant="caption"
          weight="medium"
          color="accentStrong"
          style={styles.hintText}
        >
          {TOOLS[armed.tool].hint}
        </AppText>
      </View>
    );
  }
  return editor.selected ? (
    <ScrollView
      horizontal
      persistentScrollbar
      contentContainerStyle={[styles.inks, narrow && styles.narrowInks]}
    >
      <InkPicker value={editor.selected.ink} onChange={editor.recolour} />
    </ScrollView>
  ) : (
    <ChartOverview chart={chart} />
  );
}

/** Takes the toolbar's place while a tool is armed or a drawing is being edited. */
export function DrawingBar({ editor, chart, landscape, onOpenTools }: Props) {
  const styles = useStyles(dockStyles);
  const { armed } = editor.chartOptions;
  const { selected } = editor;
  return (
    <Dock
      label="Drawing"
      landscape={landscape}
      strip={<Strip editor={editor} chart={chart} />}
    >
      <View style={styles.group}>
        <IconButton
          icon={armed ? TOOLS[armed.tool].icon : 'pencil-outline'}
          label="Draw"
          selected={armed !== null}
          onPress={onOpenTools}
        />
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="redo"
          label="Redo"
          disabled={!editor.canRedo}
          onPress={editor.redo}
        />
      </View>
      <View style={styles.group}>
        {selected?.tool === 'text' && (
          <IconButton
            icon="form-textbox"
            label="Edit text"
            onPress={editor.startTyping}
          />
        )}
        {selected && (
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${TOOLS[selected.tool].name}`}
            color="downText"
            onPress={() => editor.remove([selected])}
          />
        )}
        <Touchable
          onPress={editor.close}
          style={styles.rounded}
          contentStyle={styles.done}
        >
          <AppText {...BAR_TEXT} weight="bold" color="accentStrong">
            {armed ? 'Cancel' : 'Done'}
          </AppText>
        </Touchable>
      </View>
    </Dock>
  );
}
