export function createCatalogueExamples({ bookId, isbn13, text }) {
  return {
    'catalogue.findBookByIsbn': { isbn13 },
    'catalogue.listExternalSources': {},
    'catalogue.listMostReadBooks': {},
    'catalogue.lookUpBookDetails': { bookIds: [bookId] },
    'catalogue.searchBooks': { query: text },
    'catalogue.searchExternalBooks': { query: text },
  };
}
