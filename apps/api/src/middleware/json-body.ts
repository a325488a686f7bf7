import express from 'express';

const MAX_BODY_SIZE = '16kb';

export const parseJsonBody = express.json({ limit: MAX_BODY_SIZE });
