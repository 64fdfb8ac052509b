export function createCatalogueExamples({ isbn13, text }) {
  return {
    'catalogue.findBookByIsbn': { isbn13 },
    'catalogue.learnIsbn': { isbn13, title: text, authors: [text] },
    'catalogue.listExternalSources': {},
    'catalogue.listMostReadBooks': {},
    'catalogue.searchBooks': { query: text },
    'catalogue.searchExternalBooks': { query: text },
  };
}
