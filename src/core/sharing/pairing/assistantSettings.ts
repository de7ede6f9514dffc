/** What to paste into an assistant, in each of the forms that they ask for. */
export function assistantSettings(origin: string, token: string) {
  const url = `${origin}/mcp`;
  const bearer = `Bearer ${token}`;

  return {
    url,
    header: `Authorization: ${bearer}`,

    json: configFor({ type: 'http', url, headers: { Authorization: bearer } }),

    // Some assistants split an argument at its spaces, hence the variable.
    bridged: configFor({
      command: 'npx',
      args: [
        '-y',
        'mcp-remote',
        url,
        '--allow-http',
        '--header',
        'Authorization:${LONGSHEET_AUTH}',
      ],
      env: { LONGSHEET_AUTH: bearer },
    }),
  };
}

function configFor(longsheet: object): string {
  return JSON.stringify({ mcpServers: { longsheet } }, null, 2);
}
