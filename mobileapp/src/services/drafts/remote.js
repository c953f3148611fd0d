/** The server's side of one client's draft. */
export function draftRemote(call, clientId) {
  const url = `/pro/clients/${clientId}`;
  return {
    /** { revision, plan, context }. `context` is what the editor shows beside the draft. */
    async fetch(heldLive) {
      const [draft, { client, intake, versions }] = await Promise.all([
        call({ url: `${url}/draft` }),
        call({ url }),
      ]);
      let live = heldLive?.version === client.planVersion ? heldLive : null;
      if (client.planVersion && !live)
        live = (await call({ url: `${url}/versions/${client.planVersion}` })).plan;
      const intolerances = intake?.intolerances ?? null;
      const context = { name: client.displayName, intolerances, live, versionCount: versions.length };
      return { ...draft, context };
    },
    async save(baseRevision, plan) {
      const { revision } = await call({ method: 'put', url: `${url}/draft`, data: { baseRevision, plan } });
      // Something between here and the server may answer 200 with JSON of its own.
      if (!Number.isInteger(revision)) throw new Error('The server could not be reached');
      return revision;
    },
    publish: async (revision) =>
      (await call({ method: 'post', url: `${url}/publish`, data: { revision } })).plan,
  };
}
