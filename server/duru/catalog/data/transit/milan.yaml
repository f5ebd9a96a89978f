cityId: milan
ticket: {price: 2.20, currency: EUR, year: 2025}
mainStation: {name: Milano Centrale, lat: 45.4847, lng: 9.2029}
airports:
  Malpensa: Malpensa Aeroporto Terminal 1
  Linate: Linate Aeroporto
lines:
  - name: M1
    mode: metro
    colour: "#ee333e"
    headwayMinutes: 3
    termini: [Rho Fiera / Bisceglie, Sesto 1º Maggio FS]
    stops: [
      Lotto, Amendola, Buonarroti, Pagano, Conciliazione, Cadorna FN, Cairoli, Cordusio, Duomo,
      San Babila, Palestro, Porta Venezia, Lima, Loreto,
    ]
  - name: M2
    mode: metro
    colour: "#5d9842"
    headwayMinutes: 4
    termini: [Assago / Abbiategrasso, Gessate / Cologno Nord]
    stops: [
      Romolo, Porta Genova, Sant'Agostino, Sant'Ambrogio, Cadorna FN, Lanza, Moscova, Garibaldi FS,
      Gioia, Centrale FS, Caiazzo, Loreto,
    ]
  - name: M3
    mode: metro
    colour: "#febf2e"
    headwayMinutes: 4
    termini: [San Donato, Comasina]
    stops: [
      Lodi T.I.B.B., Porta Romana, Crocetta, Missori, Duomo, Montenapoleone, Turati, Repubblica,
      Centrale FS, Sondrio, Zara,
    ]
  - name: M4
    mode: metro
    colour: "#224981"
    headwayMinutes: 3
    termini: [Linate Aeroporto, San Cristoforo]
    stops: [
      Linate Aeroporto, Repetti, Stazione Forlanini, Argonne, Susa, Dateo, Tricolore, San Babila,
      Sforza-Policlinico, Santa Sofia, Vetra, De Amicis, Sant'Ambrogio, Coni Zugna,
    ]
  - name: M5
    mode: metro
    colour: "#9d91c5"
    headwayMinutes: 4
    termini: [San Siro Stadio, Bignami]
    stops: [
      San Siro Stadio, San Siro Ippodromo, Segesta, Lotto, Portello, Tre Torri, Domodossola FN,
      Gerusalemme, Cenisio, Monumentale, Garibaldi FS, Isola, Zara, Marche, Istria,
      Ca' Granda - Pratocentenaro, Bicocca, Ponale,
    ]
  - name: Malpensa Express
    mode: train
    colour: "#c8102e"
    headwayMinutes: 30
    rideMinutes: 51
    hasSeparateFare: true
    isApproximate: true
    stops: [
      Centrale FS, Garibaldi FS, Milano Bovisa, Saronno, Busto Arsizio Nord,
      Malpensa Aeroporto Terminal 1,
    ]
  - name: "1"
    mode: tram
    colour: "#f58220"
    headwayMinutes: 8
    termini: [Greco, Roserio]
    rideMinutes: 14
    isApproximate: true
    stops: [Cordusio, Cairoli, Cadorna FN, Arco della Pace]
  - name: S13
    mode: train
    colour: "#89580c"
    headwayMinutes: 30
    termini: [Milano Bovisa, Pavia]
    rideMinutes: 31
    hasSeparateFare: true
    isApproximate: true
    stops: [Repubblica, Milano Rogoredo, Certosa di Pavia]
stations:
  Amendola: [45.4737, 9.1510]
  Arco della Pace: [45.4765, 9.1705]
  Argonne: [45.4681, 9.2319]
  Bicocca: [45.5147, 9.2054]
  Buonarroti: [45.4704, 9.1553]
  Busto Arsizio Nord: [45.6062, 8.8514]
  Cadorna FN: [45.4682, 9.1768]
  Ca' Granda - Pratocentenaro: [45.5072, 9.2011]
  Caiazzo: [45.4853, 9.2094]
  Cairoli: [45.4686, 9.1818]
  Cenisio: [45.4875, 9.1723]
  Centrale FS: [45.4847, 9.2029]
  Certosa di Pavia: [45.2565, 9.1544]
  Conciliazione: [45.4675, 9.1666]
  Coni Zugna: [45.4592, 9.1651]
  Cordusio: [45.4656, 9.1862]
  Crocetta: [45.4564, 9.1954]
  Dateo: [45.4680, 9.2184]
  De Amicis: [45.4591, 9.1774]
  Domodossola FN: [45.4814, 9.1619]
  Duomo: [45.4644, 9.1890]
  Garibaldi FS: [45.4835, 9.1872]
  Gerusalemme: [45.4845, 9.1667]
  Gioia: [45.4848, 9.1948]
  Isola: [45.4876, 9.1913]
  Istria: [45.5016, 9.1980]
  Lanza: [45.4718, 9.1823]
  Lima: [45.4804, 9.2110]
  Linate Aeroporto: [45.4628, 9.2782]
  Lodi T.I.B.B.: [45.4468, 9.2108]
  Loreto: [45.4847, 9.2158]
  Lotto: [45.4792, 9.1441]
  Malpensa Aeroporto Terminal 1: [45.6272, 8.7112]
  Marche: [45.4964, 9.1950]
  Milano Bovisa: [45.5028, 9.1592]
  Milano Rogoredo: [45.4337, 9.2390]
  Missori: [45.4599, 9.1894]
  Montenapoleone: [45.4701, 9.1928]
  Monumentale: [45.4851, 9.1805]
  Moscova: [45.4771, 9.1844]
  Pagano: [45.4683, 9.1611]
  Palestro: [45.4716, 9.2021]
  Ponale: [45.5220, 9.2095]
  Porta Genova: [45.4520, 9.1694]
  Porta Romana: [45.4515, 9.2033]
  Porta Venezia: [45.4753, 9.2059]
  Portello: [45.4813, 9.1506]
  Repetti: [45.4620, 9.2406]
  Repubblica: [45.4794, 9.1979]
  Romolo: [45.4437, 9.1677]
  San Babila: [45.4663, 9.1976]
  San Siro Ippodromo: [45.4761, 9.1290]
  San Siro Stadio: [45.4762, 9.1184]
  Sant'Agostino: [45.4586, 9.1698]
  Sant'Ambrogio: [45.4620, 9.1730]
  Santa Sofia: [45.4564, 9.1884]
  Saronno: [45.6250, 9.0308]
  Segesta: [45.4762, 9.1379]
  Sforza-Policlinico: [45.4587, 9.1944]
  Sondrio: [45.4900, 9.2005]
  Stazione Forlanini: [45.4644, 9.2363]
  Susa: [45.4680, 9.2249]
  Tre Torri: [45.4780, 9.1568]
  Tricolore: [45.4679, 9.2079]
  Turati: [45.4746, 9.1948]
  Vetra: [45.4573, 9.1825]
  Zara: [45.4926, 9.1929]
