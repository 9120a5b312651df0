import { z } from 'zod';

// Otherwise zod probes for `eval` when a schema is built, which the web build's content policy reports.
z.config({ jitless: true });
