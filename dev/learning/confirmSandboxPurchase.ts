import { Alert } from 'react-native';

/** Stands in for the store's payment sheet, which is the system's and not the app's. */
export function confirmSandboxPurchase<Answer>(
  title: string,
  terms: string,
  answers: Record<string, Answer>,
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const buttons = Object.entries(answers).map(([text, answer]) => ({ text, onPress: () => resolve(answer) }));
    Alert.alert(title, terms, buttons);
  });
}
