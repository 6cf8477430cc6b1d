/** Deletes every document of the emulator's project `projectId`. */
export async function clearFirestore(projectId: string): Promise<void> {
  const documentsPath = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${documentsPath}`, {
    method: 'DELETE',
  });
}
