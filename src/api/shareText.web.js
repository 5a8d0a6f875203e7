export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return true;
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    // The user dismissed the sheet, or tapped again while it was open.
    if (!['AbortError', 'InvalidStateError'].includes(error.name)) throw error;
  }
  return false;
}
