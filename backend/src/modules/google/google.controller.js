import { createGoogleFlow } from './google.service.js';

export function googleController(settings) {
  const flow = createGoogleFlow(settings);
  return {
    showOffer(req, res) {
      flow.requireOffer(req.input.returnTo);
      res.status(204).end();
    },
    start: async (req, res) => res.redirect(await flow.start(req.input)),
    finish: async (req, res) => res.redirect(await flow.finish(req.input)),
    trade: async (req, res) => res.json(await flow.trade(req.input)),
  };
}
