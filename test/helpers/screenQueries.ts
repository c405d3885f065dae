import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns a stepper or a chart. */
export function getAdjustable(name) {
  return screen.getByRole('adjustable', { name });
}

function normalizeSpaces(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the value that VoiceOver reads for a stepper or a chart. */
export function getSpokenValue(name) {
  const { props } = getAdjustable(name);
  return normalizeSpaces(props['aria-valuetext'] ?? props.accessibilityValue.text);
}

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

export function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function collectSpokenTexts(element) {
  if (element.props['aria-hidden']) {
    return [];
  }
  if (element.type === 'Text') {
    return [getTextContent(element)];
  }
  const childTexts = element.children.flatMap(collectSpokenTexts).map(normalizeSpaces);
  return element.props.accessible ? [getLabel(element) ?? childTexts.join(', ')] : childTexts;
}

/** Returns what VoiceOver reads, in order. It joins the texts of an accessible view with commas. */
export function listSpokenTexts() {
  return collectSpokenTexts(screen.container);
}

/** Returns the host elements of the visible screen for which `isMatch` is true. */
export function listVisibleElements(isMatch) {
  return screen.container.queryAll(
    element => isMatch(element) && !isHiddenFromAccessibility(element),
  );
}

/** Returns the title in the native navigation bar of the top screen. */
export function getScreenTitle() {
  return listVisibleElements(({ type }) => type === 'RNSScreenStackHeaderConfig').at(-1).props
    .title;
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);
}
