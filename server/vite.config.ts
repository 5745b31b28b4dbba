import { defineConfig } from 'vite';

export default defineConfig({
  // core is TypeScript source, so it is compiled in. Every other package loads from node_modules.
  ssr: { noExternal: ['@gareichi/core'] },
  build: {
    ssr: true,
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/staffCommand.ts'],
      output: { chunkFileNames: '[name].js' },
    },
  },
});
