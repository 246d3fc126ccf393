import { z } from 'zod';

// Zod otherwise probes for `new Function` when a schema is created, which the content security policy reports.
z.config({ jitless: true });
