// Hermes lacks `crypto.getRandomValues` and `Intl.PluralRules`. An entry point imports this first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
