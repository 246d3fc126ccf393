import path from 'node:path';

import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const resolvePath = (relativePath: string) => path.resolve(import.meta.dirname, relativePath);

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': resolvePath('../src'), '@console': resolvePath('src') } },
  css: { postcss: { plugins: [tailwindcss(resolvePath('tailwind.config.ts')), autoprefixer()] } },
  // The content security policy allows no data: URL.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
  // `npm run dev` shares its terminal with the server and Metro.
  clearScreen: false,
  server: {
    port: Number(process.env.CONSOLE_PORT ?? 8082),
    proxy: { '^/(?!console|$)': `http://127.0.0.1:${process.env.PORT ?? 8080}` },
  },
});
