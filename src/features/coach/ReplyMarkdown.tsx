import { type ReactNode, useMemo, useState } from 'react';
import { Text, type TextStyle } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';

import { FONTS, MAX_FONT_SCALES, TEXT_STYLES } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

/** Drops images and HTML and shows links as text, so that a reply causes no network request. */
class TextOnlyRenderer extends Renderer {
  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }

  override html(): ReactNode {
    return null;
  }

  override link(children: string | ReactNode[], _href: string, styles?: TextStyle): ReactNode {
    return this.text(children, styles);
  }

  override text(children: string | ReactNode[], styles?: TextStyle): ReactNode {
    return (
      <Text
        key={this.getKey()}
        selectable
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        style={styles}
      >
        {children}
      </Text>
    );
  }
}

function createStyles(color: string): MarkedStyles {
  const text = { ...TEXT_STYLES.body, fontSize: 16, color };
  const strong = { ...text, fontFamily: FONTS.bold, fontWeight: '700' } as const;
  return {
    text,
    li: text,
    em: text,
    link: { ...text, fontStyle: 'normal' },
    strong,
    paragraph: { paddingVertical: 0 },
  };
}

export function ReplyMarkdown({ markdown }: { markdown: string }) {
  const { text, isDark } = useTheme();
  const [renderer] = useState(() => new TextOnlyRenderer());
  const styles = useMemo(() => createStyles(text), [text]);
  return useMarkdown(markdown, { renderer, styles, colorScheme: isDark ? 'dark' : 'light' });
}
