import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet, Text, View, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';
import type { Palette } from '@/constants/palettes';
import { radius, size, space, textStyles } from '@/constants/scales';
import { isHttpsUrl } from '@/core/learning/edits';
import { usePalette } from '@/hooks/common/usePalette';
import { ChineseTokenizer } from './ChineseTokenizer';

/** HTML is shown as the text that it is. A link or a picture that is not https is only its words. */
class LessonRenderer extends Renderer {
  constructor(private readonly plain: TextStyle | undefined) {
    super();
  }

  override link(words: ReactNode[] | string, href: string, style?: TextStyle): ReactNode {
    if (!isHttpsUrl(href)) return this.text(words);
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => void Linking.openURL(href)}>
        {words}
      </Text>
    );
  }

  override image(uri: string, alt = '', style?: ImageStyle): ReactNode {
    return isHttpsUrl(uri) ? super.image(uri, alt, style) : this.text(alt);
  }

  override linkImage(_: string, uri: string, alt?: string, style?: ImageStyle): ReactNode {
    return this.image(uri, alt, style);
  }

  override text(words: ReactNode[] | string, style?: TextStyle): ReactNode {
    return super.text(words, { ...this.plain, ...style });
  }

  override heading(words: ReactNode[] | string, style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {words}
      </Text>
    );
  }

  /** The library's own table takes its widths from the window, and runs off the column. */
  override table(
    header: ReactNode[][],
    rows: ReactNode[][][],
    tableStyle?: ViewStyle,
    rowStyle?: ViewStyle,
  ): ReactNode {
    return (
      <View key={this.getKey()} style={styles.table}>
        {[header, ...rows].map((cells, row) => (
          <View key={row} style={[rowStyle, row === 0 && { backgroundColor: tableStyle?.backgroundColor }]}>
            {cells.map((cell, column) => (
              <View key={column} style={styles.cell}>
                {this.text(cell)}
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }
}

function markedStylesOf({ main, accent, card, hairline }: Palette): MarkedStyles {
  const text = { ...textStyles.reading, color: main };
  const heading = {
    color: main,
    marginVertical: 0,
    marginTop: space.gutter,
    paddingBottom: space.xs,
    borderBottomWidth: 0,
  };
  const minor = { ...textStyles.row, ...heading };
  return {
    text,
    li: text,
    em: text,
    strikethrough: text,
    strong: { ...text, fontWeight: textStyles.section.fontWeight },
    link: { ...text, color: accent, fontStyle: 'normal', textDecorationLine: 'underline' },
    codespan: { ...text, fontStyle: 'normal', backgroundColor: hairline },
    code: { padding: space.m, borderRadius: radius.control, backgroundColor: card },
    codeText: { ...textStyles.body, color: main, fontStyle: 'normal' },
    h1: { ...textStyles.feature, ...heading },
    h2: { ...textStyles.section, ...heading },
    h3: minor,
    h4: minor,
    h5: minor,
    h6: minor,
    paragraph: { paddingVertical: space.s },
    blockquote: { ...styles.quote, borderLeftColor: accent, backgroundColor: card },
    hr: { borderBottomColor: hairline },
    table: { backgroundColor: card },
    tableRow: { flexDirection: 'row', borderBottomWidth: size.border, borderColor: hairline },
  };
}

export function Markdown({ text }: { text: string }): ReactElement {
  const palette = usePalette();
  const options = useMemo(() => {
    const marked = markedStylesOf(palette);
    return {
      colorScheme: palette.theme,
      styles: marked,
      renderer: new LessonRenderer(marked.text),
      tokenizer: new ChineseTokenizer(),
    };
  }, [palette]);
  return (
    <View role="article" tabIndex={0}>
      {useMarkdown(text, options)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: space.s },
  cell: { flex: 1, padding: space.s },
  quote: {
    opacity: 1,
    marginVertical: space.s,
    paddingHorizontal: space.gutter,
    borderLeftWidth: space.xs,
    borderRadius: radius.tag,
  },
});
