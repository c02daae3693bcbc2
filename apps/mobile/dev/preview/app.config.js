module.exports = { name: 'Convidalia', slug: 'convidalia-preview', scheme: 'convidalia', platforms: ['web'] }
