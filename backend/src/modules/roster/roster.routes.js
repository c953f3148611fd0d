import { Router } from 'express';
import { asPro, asProOfClient } from '../../middleware/access.js';
import { listClients, showClient } from './roster.controller.js';

export const rosterRoutes = () =>
  Router().get('/pro/clients', asPro, listClients).get('/pro/clients/:id', asProOfClient, showClient);
