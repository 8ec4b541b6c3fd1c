import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Opens the system share sheet, or copies `message` where there is none. Never rejects. */
export async function shareText(message: string): Promise<'presented' | 'copied' | 'failed'> {
  try {
    await Share.share({ message });
    return 'presented';
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (wasDismissed) return 'presented';
    const wasCopied = await setStringAsync(message).catch(() => false);
    return wasCopied ? 'copied' : 'failed';
  }
}
