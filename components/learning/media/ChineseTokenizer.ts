import { MarkedTokenizer, type Tokens } from 'react-native-marked';

const EMPHASIS = /^(\*{1,2})([^\s*](?:[^*\n]*[^\s*\\])?)\1(?!\*)(.?)/;
const CHINESE = /[\u3000-\u9fff\uff00-\uffef]/;

/**
 * Markdown wants a space outside emphasis that starts or ends with punctuation. Chinese has no spaces, so
 * "**重点：**这是" would show its asterisks.
 */
export class ChineseTokenizer extends MarkedTokenizer {
  override emStrong(source: string, maskedSource: string, previous = ''): Tokens.Em | Tokens.Strong | undefined {
    const [, marks, text, next] = EMPHASIS.exec(source) ?? [];
    if (!text || !CHINESE.test(previous + text + next)) return super.emStrong(source, maskedSource, previous);
    return {
      type: marks === '**' ? 'strong' : 'em',
      raw: marks + text + marks,
      text,
      tokens: this.lexer.inlineTokens(text),
    };
  }
}
