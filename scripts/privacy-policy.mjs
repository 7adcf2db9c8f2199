// Prints the app's privacy policy as Markdown, for the public page that both stores ask for.
import { readFileSync } from 'node:fs';
import { privacyPolicy } from '../rules/privacyPolicy.mjs';

const { name, extra } = JSON.parse(readFileSync('app.json', 'utf8')).expo;

const missing = ['name', 'contact', 'policyUrl'].filter((field) => !extra.publisher[field]);
if (missing.length > 0) {
  console.error(
    `Both stores require these under expo.extra.publisher in app.json: ${missing.join(', ')}`,
  );
  process.exit(1);
}

console.log(`# ${name}: privacy policy`);
for (const { heading, text } of privacyPolicy(extra.publisher)) {
  console.log(`\n## ${heading}\n\n${text}`);
}
