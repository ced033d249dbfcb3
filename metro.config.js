const { getDefaultConfig } = require('expo/metro-config');
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const pageDirectory = path.join(__dirname, 'assets/pages');
const pageHash = createHash('sha256');
for (const fileName of readdirSync(pageDirectory)) {
  pageHash.update(readFileSync(path.join(pageDirectory, fileName)));
}

const config = getDefaultConfig(__dirname);
// Babel inlines the pages, so without this Metro's cache would keep their old text.
config.cacheVersion = pageHash.digest('hex');

module.exports = config;
