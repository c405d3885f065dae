import { getLabel, getTextContent, listVisibleElements } from './screenQueries';
import { computeTextContrast, getStyle } from './textContrast';

const MIN_TARGET_SIZE = 44;
const MIN_TEXT_CONTRAST = 4.5;

const getRole = ({ props }) => props.role ?? props.accessibilityRole;
const isPressable = ({ props }) => Boolean(props.onClick ?? props.onPress);
const isAdjustable = element => getRole(element) === 'adjustable';

function needsLabel(element) {
  return (
    isPressable(element) ||
    element.type === 'TextInput' ||
    ['adjustable', 'img', 'progressbar', 'switch'].includes(getRole(element))
  );
}

/** Switch does not translate `aria-label` for iOS, although Testing Library reads it. */
function hasLabel(element) {
  return Boolean(
    element.type === 'RCTSwitch' ? element.props.accessibilityLabel : getLabel(element),
  );
}

/** Jest computes no layout, so a tab button, which fills its part of the tab bar, has no size. */
function hasSmallTarget(element) {
  if (/, tab, \d of \d$/.test(getLabel(element))) {
    return false;
  }
  const { width = 0, minWidth = 0, height = 0, minHeight = 0 } = getStyle(element);
  return Math.min(Math.max(width, minWidth), Math.max(height, minHeight)) < MIN_TARGET_SIZE;
}

/** VoiceOver does not enter an accessible view. An adjustable one replaces the buttons inside it. */
function isInsideAccessibleView({ parent }) {
  if (!parent) {
    return false;
  }
  return parent.props.accessible ? !isAdjustable(parent) : isInsideAccessibleView(parent);
}

function hasStepActions({ props }) {
  const actionNames = props.accessibilityActions?.map(action => action.name) ?? [];
  return actionNames.includes('increment') && actionNames.includes('decrement');
}

function hasOwnText({ type, children }) {
  return type === 'TextInput' || children.some(child => typeof child === 'string');
}

const VIOLATION_CHECKS = {
  'no role': element => isPressable(element) && !getRole(element),
  'no label': element => needsLabel(element) && !hasLabel(element),
  'target under 44 points': element => isPressable(element) && hasSmallTarget(element),
  'unreachable with VoiceOver': element =>
    (isPressable(element) || getRole(element) === 'switch') && isInsideAccessibleView(element),
  'no increment and decrement actions': element =>
    isAdjustable(element) && !hasStepActions(element),
  'contrast under 4.5:1': element =>
    hasOwnText(element) && computeTextContrast(element) < MIN_TEXT_CONTRAST,
};

/** Returns "name: violation" for each violation on the visible screen. */
export function listAccessibilityViolations() {
  return Object.entries(VIOLATION_CHECKS).flatMap(([violation, isViolatedBy]) =>
    listVisibleElements(isViolatedBy).map(
      element => `${getLabel(element) ?? getTextContent(element)}: ${violation}`,
    ),
  );
}
