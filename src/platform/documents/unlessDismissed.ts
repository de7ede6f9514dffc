import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Null when the user backs out of a picker. */
export async function unlessDismissed<T>(
  picking: Promise<T>,
): Promise<T | null> {
  try {
    return await picking;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
