export { SymbolSearchScreen as default } from '@/components/watchlists/SymbolSearchScreen';
