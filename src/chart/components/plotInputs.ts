import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { nudge, stepCrosshair, turnPage, zoomStep } from '../engine/commands';
import type { Link } from '../link';

/** Wheel travel, in pixels, that doubles the zoom. */
const WHEEL_PER_DOUBLING = 400;

/** What a screen reader's actions and a keyboard's keys do. */
const ACTIONS = [
  {
    name: 'increment',
    label: 'Next bar',
    key: 'ArrowRight',
    worklet: stepCrosshair,
    direction: 1,
  },
  {
    name: 'decrement',
    label: 'Previous bar',
    key: 'ArrowLeft',
    worklet: stepCrosshair,
    direction: -1,
  },
  {
    name: 'newer',
    label: 'Newer bars',
    key: 'PageDown',
    worklet: turnPage,
    direction: 1,
  },
  {
    name: 'older',
    label: 'Older bars',
    key: 'PageUp',
    worklet: turnPage,
    direction: -1,
  },
  {
    name: 'zoomIn',
    label: 'Zoom in',
    key: '+',
    worklet: zoomStep,
    direction: 1,
  },
  {
    name: 'zoomOut',
    label: 'Zoom out',
    key: '-',
    worklet: zoomStep,
    direction: -1,
  },
] as const;

/** Events that only a browser sends. A phone ignores these props. */
interface BrowserProps {
  onKeyDown(event: { key: string }): void;
  onWheel(event: {
    nativeEvent: { deltaX: number; deltaY: number; offsetX: number };
  }): void;
}

/** The plot's inputs other than touch. */
export function plotInputs(link: Link): ViewProps & BrowserProps {
  function perform(field: 'name' | 'key', value: string): void {
    const action = ACTIONS.find(each => each[field] === value);
    if (action) {
      link.runStaged(action.worklet, action.direction);
    }
  }
  return {
    accessibilityActions: ACTIONS.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      perform('name', event.nativeEvent.actionName),
    onKeyDown: event => perform('key', event.key),
    onWheel: ({ nativeEvent: { deltaX, deltaY, offsetX } }) => {
      const sideways = Math.abs(deltaX) > Math.abs(deltaY);
      link.runStaged(
        nudge,
        sideways ? -deltaX : 0,
        sideways ? 1 : 2 ** (-deltaY / WHEEL_PER_DOUBLING),
        offsetX,
      );
    },
  };
}
