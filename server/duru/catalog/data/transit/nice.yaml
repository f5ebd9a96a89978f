cityId: nice
ticket: {price: 1.70, currency: EUR, year: 2025}
mainStation: {name: Nice-Ville, lat: 43.7046, lng: 7.2619}
airports:
  Côte d'Azur: Aéroport Terminal 2
lines:
  - name: L1
    mode: tram
    colour: "#d20a11"
    headwayMinutes: 5
    termini: [Henri Sappia, Hôpital Pasteur]
    stops: [
      Libération, Gare Thiers, Jean Médecin, Masséna, Opéra - Vieille Ville,
      Cathédrale - Vieille Ville, Garibaldi, République, Palais des Expositions,
    ]
  - name: L2
    mode: tram
    colour: "#0055a4"
    headwayMinutes: 8
    termini: [Port Lympia, Aéroport]
    stops: [
      Port Lympia, Garibaldi - Le Château, Durandy, Jean Médecin, Alsace Lorraine,
      Centre Universitaire Méditerranéen, Magnan, Lenval - Hôpital, Fabron, Sainte-Hélène, Carras,
      Ferber, Cassin Kirchner, Parc Phoenix, Grand Arénas, Aéroport Terminal 1,
      Aéroport Terminal 2,
    ]
  - name: "5"
    mode: bus
    colour: "#0098d8"
    headwayMinutes: 10
    termini: [Centre, Rimiez]
    rideMinutes: 15
    isApproximate: true
    stops: [Jean Médecin, Musée Chagall, Arènes - Musée Matisse]
  - name: "15"
    mode: bus
    colour: "#0098d8"
    headwayMinutes: 20
    termini: [Nice, Saint-Jean-Cap-Ferrat]
    rideMinutes: 30
    isApproximate: true
    stops: [Garibaldi, Villefranche Octroi, Passable - Rothschild]
  - name: TER
    mode: train
    colour: "#0c5da5"
    headwayMinutes: 20
    termini: [Nice-Ville / Cannes, Menton / Ventimiglia]
    rideMinutes: 11
    hasSeparateFare: true
    stops: [Nice-Ville, Nice Riquier, Villefranche-sur-Mer, Beaulieu-sur-Mer]
stations:
  Aéroport Terminal 1: [43.6653, 7.2108]
  Aéroport Terminal 2: [43.6607, 7.2051]
  Alsace Lorraine: [43.6977, 7.2570]
  Arènes - Musée Matisse: [43.7195, 7.2740]
  Beaulieu-sur-Mer: [43.7067, 7.3315]
  Carras: [43.6807, 7.2306]
  Cassin Kirchner: [43.6723, 7.2241]
  Cathédrale - Vieille Ville: [43.6984, 7.2765]
  Centre Universitaire Méditerranéen: [43.6930, 7.2495]
  Durandy: [43.7015, 7.2723]
  Fabron: [43.6868, 7.2371]
  Ferber: [43.6769, 7.2283]
  Gare Thiers: [43.7055, 7.2649]
  Garibaldi: [43.7015, 7.2805]
  Garibaldi - Le Château: [43.7002, 7.2806]
  Grand Arénas: [43.6698, 7.2116]
  Jean Médecin: [43.7009, 7.2670]
  Lenval - Hôpital: [43.6896, 7.2412]
  Libération: [43.7091, 7.2626]
  Magnan: [43.6917, 7.2458]
  Masséna: [43.6984, 7.2694]
  Musée Chagall: [43.7090, 7.2705]
  Nice Riquier: [43.7056, 7.2902]
  Nice-Ville: [43.7046, 7.2619]
  Opéra - Vieille Ville: [43.6973, 7.2730]
  Palais des Expositions: [43.7074, 7.2838]
  Parc Phoenix: [43.6694, 7.2191]
  Passable - Rothschild: [43.6955, 7.3270]
  Port Lympia: [43.6983, 7.2845]
  République: [43.7046, 7.2823]
  Sainte-Hélène: [43.6836, 7.2336]
  Villefranche Octroi: [43.7055, 7.3095]
  Villefranche-sur-Mer: [43.7071, 7.3141]
