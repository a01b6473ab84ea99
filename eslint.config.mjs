/** The scripts of the workspace root. The app has its own configuration in frontend/. */
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  globalIgnores(['backend', 'frontend']),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
]);
