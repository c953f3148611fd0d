import { defineModel } from '../../store/defineModel.js';

export const Link = defineModel(
  'links',
  {
    clientId: String,
    proId: String,
    status: { type: String, enum: ['active', 'ended'] },
    createdAt: Date,
    endedAt: Date,
    // Raised only to make a transaction conflict with the link's ending.
    holds: Number,
  },
  [
    [{ clientId: 1 }, { unique: true, partialFilterExpression: { status: 'active' } }],
    [{ clientId: 1, status: 1 }],
    [{ proId: 1, status: 1 }],
  ],
);

/** The `_id` is the code. */
export const LinkCode = defineModel(
  'linkcodes',
  {
    proId: String,
    label: String,
    expiresAt: Date,
    revokedAt: Date,
    usedBy: String,
    usedAt: Date,
    linkId: String,
  },
  [[{ proId: 1, expiresAt: -1 }], [{ usedBy: 1 }, { sparse: true }]],
);
