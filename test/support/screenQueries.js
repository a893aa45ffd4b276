import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

export const queryTab = (name) => screen.queryByRole(TAB_ROLE, { name });

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getLabel(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

/** Returns the spoken labels of the buttons whose name matches `name`, in screen order. */
export function listButtonLabels(name, container = screen) {
  return container.queryAllByRole('button', { name }).map(getLabel);
}

export function listTexts(pattern = /./) {
  return screen.queryAllByText(pattern).map(getTextContent);
}

/** Returns everything that the current screen shows or speaks, one item per line. */
export function readScreenText() {
  return [...listTexts(), ...screen.queryAllByLabelText(/./).map(getLabel)].join('\n');
}
