import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { runAction } from './rendering';
import { getAdjustable, getButton, getSpokenValue, listVisibleElements } from './screenQueries';

const CHART_WIDTH = 326;

export function pressControl(name, role = 'button') {
  return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function longPressButton(name) {
  return runAction(() => fireEvent(getButton(name), 'longPress'));
}

export function openTab(name) {
  return pressControl(new RegExp(`^${name}, tab`));
}

/** Dismisses the top screen, as the native Back button does. */
export function goBack() {
  const [topScreen] = listVisibleElements(({ type }) => type === 'RNSScreen');
  return runAction(() => fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }));
}

export function toggleSwitch(name) {
  const element = screen.getByRole('switch', { name });
  return runAction(() => fireEvent(element, 'valueChange', !element.props.value));
}

export function enterText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function performAccessibilityAction(element, actionName) {
  return runAction(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Swipes up on a stepper or a chart with VoiceOver. */
export function incrementValue(name) {
  return performAccessibilityAction(getAdjustable(name), 'increment');
}

/** Swipes down on a stepper or a chart with VoiceOver. */
export function decrementValue(name) {
  return performAccessibilityAction(getAdjustable(name), 'decrement');
}

/** React Native's mock RefreshControl renders without props, so they are read from its parent. */
export function getRefreshControlProps() {
  const [scrollView] = listVisibleElements(({ props }) => props.refreshControl);
  return scrollView.props.refreshControl.props;
}

export function pullToRefresh() {
  return runAction(() => getRefreshControlProps().onRefresh());
}

/** A chart draws nothing until it has a width. */
export function layOutChart(name) {
  const event = { nativeEvent: { layout: { width: CHART_WIDTH } } };
  return runAction(() => fireEvent(getAdjustable(name), 'layout', event));
}

/** Drags to `fraction` of the width of the screen's only chart. */
export function dragOverChart(fraction) {
  const gesture = createGestureController('chart-pan');
  return runAction(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ x: fraction * CHART_WIDTH });
    gesture.end();
  });
}

/** Taps at `fraction` of the width of the screen's only chart. */
export function tapChart(fraction) {
  const gesture = createGestureController('chart-tap');
  return runAction(() => {
    gesture.begin();
    gesture.activate({ x: fraction * CHART_WIDTH });
    gesture.end();
  });
}

/** Steps through a chart with VoiceOver, and returns the spoken value of each point. */
export async function listChartValues(name) {
  const values = [];
  await incrementValue(name);
  while (getSpokenValue(name) !== values.at(-1)) {
    values.push(getSpokenValue(name));
    await incrementValue(name);
  }
  return values;
}
