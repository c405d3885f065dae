import Color from 'color';
import { StyleSheet } from 'react-native';

export function getStyle({ props }) {
  return StyleSheet.flatten(props.style) ?? {};
}

/** react-native-svg passes a gradient as alternating offsets and ARGB integers. */
function listStopColors(gradientElement) {
  return gradientElement.props.gradient
    .filter((_value, index) => index % 2 === 1)
    .map(argb => Color(argb & 0xffffff));
}

/** Returns the end colors of a GradientFill behind the children of `element`. */
function listGradientColors(element) {
  return element.children
    .filter(child => typeof child !== 'string' && getStyle(child).position === 'absolute')
    .flatMap(child => child.queryAll(({ props }) => props.vbWidth === 1))
    .flatMap(svg => svg.queryAll(({ type }) => type === 'RNSVGLinearGradient'))
    .flatMap(listStopColors);
}

function listSurfaceColors(element) {
  const gradientColors = listGradientColors(element);
  if (gradientColors.length > 0) {
    return gradientColors;
  }
  const color = Color(getStyle(element).backgroundColor ?? 'transparent');
  return color.alpha() === 1
    ? [color]
    : listSurfaceColors(element.parent).map(surface => surface.mix(color.alpha(1), color.alpha()));
}

function getTextColor(element) {
  const { color } = getStyle(element);
  return color ?? (element.parent.type === 'Text' ? getTextColor(element.parent) : 'black');
}

/** Returns the lowest contrast ratio between `textElement` and the colors behind it. */
export function computeTextContrast(textElement) {
  const color = Color(getTextColor(textElement));
  return Math.min(...listSurfaceColors(textElement).map(surface => color.contrast(surface)));
}
