import express from 'express';

/** The limit counts inflated bytes. */
export const smallJsonBody = express.json({ limit: '32kb' });
