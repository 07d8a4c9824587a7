import { View } from 'react-native';
import { TOOLS, type Chart } from '../../../chart';
import type { ChartDrawing } from '../../../chart/types';
import { Divider, Notice, Row, Sheet, useStyles } from '../../../components';
import { refusalToDraw } from '../../../store/workspace';
import type { PriceSeries } from '../../../types';
import { formatPrice, priceDecimals } from '../../../utils/format';
import { formatDate } from '../../../utils/formatDate';
import type { DrawingEditor } from '../hooks/useDrawingEditor';
import { TOOL_IDS } from '../hooks/useDrawings';
import { isInSight } from '../inSight';
import { chartSheetStyles } from '../styles/sheets.styles';
import { InkDot } from './InkPicker';
import { SheetSection } from './SheetSection';
import type { ChartSheetProps } from './types';

interface Props extends ChartSheetProps {
  editor: DrawingEditor;
  chart: Chart;
  series: PriceSeries | null;
}

function whereabouts({ tool, points }: ChartDrawing, symbol: string): string {
  return points
    .map(({ date, price }) => {
      const level = formatPrice(price, priceDecimals(price, symbol));
      return tool === 'horizontal' ? level : `${level} on ${formatDate(date)}`;
    })
    .join('\n');
}

/** The tools, and a list that reaches drawings that are out of view or out of a screen reader's touch. */
export function DrawSheet({ symbol, editor, chart, series, ...sheet }: Props) {
  const styles = useStyles(chartSheetStyles);
  const { drawings, onSelect } = editor.chartOptions;
  const refusal = refusalToDraw(drawings);

  const closeAnd = (act: () => void) => () => {
    sheet.onClose();
    act();
  };

  function reveal(drawing: ChartDrawing) {
    if (series && chart.range && !isInSight(drawing, series, chart.range)) {
      chart.showDate(drawing.points[0].date);
    }
    onSelect(drawing.id);
  }

  return (
    <Sheet {...sheet} title="Draw" flush>
      {refusal && (
        <View style={styles.note}>
          <Notice inset message={refusal} />
        </View>
      )}
      {!refusal &&
        TOOL_IDS.map(tool => (
          <Row
            key={tool}
            icon={TOOLS[tool].icon}
            title={TOOLS[tool].name}
            onPress={closeAnd(() => editor.arm(tool))}
          />
        ))}
      {sheet.open && drawings.length > 0 && (
        <>
          <Divider />
          <SheetSection title="On this chart">
            {drawings.map(drawing => (
              <Row
                key={drawing.id}
                testID="drawing-row"
                icon={TOOLS[drawing.tool].icon}
                title={drawing.text || TOOLS[drawing.tool].name}
                detail={whereabouts(drawing, symbol)}
                trailing={<InkDot ink={drawing.ink} />}
                onPress={closeAnd(() => reveal(drawing))}
              />
            ))}
            <Row
              icon="trash-can-outline"
              title="Delete all drawings"
              color="downText"
              onPress={closeAnd(() => editor.remove(drawings))}
            />
          </SheetSection>
        </>
      )}
    </Sheet>
  );
}
