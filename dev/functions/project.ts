/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching any hosted project. */
export const PROJECT_ID = 'demo-liftgate';

export function getFunctionUrl(host: string, port: number, functionName: string): string {
  return `http://${host}:${port}/${PROJECT_ID}/us-central1/${functionName}`;
}
