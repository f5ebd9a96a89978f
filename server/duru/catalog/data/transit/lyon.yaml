cityId: lyon
ticket: {price: 2.10, currency: EUR, year: 2025}
mainStation: {name: Lyon Part-Dieu, lat: 45.7616, lng: 4.8576}
airports:
  Saint-Exupéry: Aéroport Saint-Exupéry
lines:
  - name: A
    mode: metro
    colour: "#eb4599"
    headwayMinutes: 4
    termini: [Perrache, Vaulx-en-Velin - La Soie]
    stops: [
      Perrache, Ampère - Victor Hugo, Bellecour, Cordeliers, Hôtel de Ville - Louis Pradel, Foch,
      Masséna, Charpennes - Charles Hernu, République - Villeurbanne, Gratte-Ciel,
    ]
  - name: B
    mode: metro
    colour: "#0076c0"
    headwayMinutes: 4
    termini: [Charpennes - Charles Hernu, Saint-Genis-Laval Hôpital Lyon Sud]
    stops: [
      Charpennes - Charles Hernu, Brotteaux, Gare Part-Dieu - Vivier Merle,
      Place Guichard - Bourse du Travail, Saxe - Gambetta, Jean Macé, Place Jean Jaurès, Debourg,
    ]
  - name: C
    mode: metro
    colour: "#f79829"
    headwayMinutes: 6
    termini: [Hôtel de Ville - Louis Pradel, Cuire]
    stops: [Hôtel de Ville - Louis Pradel, Croix-Paquet, Croix-Rousse, Hénon]
  - name: D
    mode: metro
    colour: "#00a950"
    headwayMinutes: 3
    termini: [Gare de Vaise - Gérard Collomb, Vénissieux]
    stops: [
      Valmy, Gorge de Loup, Vieux Lyon - Cathédrale Saint-Jean, Bellecour, Guillotière,
      Saxe - Gambetta, Garibaldi, Sans Souci, Monplaisir - Lumière, Grange Blanche,
    ]
  - name: F1
    mode: funicular
    colour: "#8ac652"
    headwayMinutes: 7
    rideMinutes: 3
    stops: [Vieux Lyon - Cathédrale Saint-Jean, Minimes - Théâtres romains, Saint-Just]
  - name: F2
    mode: funicular
    colour: "#8ac652"
    headwayMinutes: 6
    rideMinutes: 2
    stops: [Vieux Lyon - Cathédrale Saint-Jean, Fourvière]
  - name: T1
    mode: tram
    colour: "#873f98"
    headwayMinutes: 6
    termini: [Debourg, IUT - Feyssine]
    stops: [
      Debourg, ENS Lyon, Halle Tony Garnier, Musée des Confluences, Hôtel de Région Montrochet,
      Sainte-Blandine, Place des Archives, Perrache, Quai Claude Bernard, Rue de l'Université,
      Saint-André, Guillotière, Liberté, Saxe-Préfecture, Palais de Justice - Mairie du 3e,
      Part-Dieu - Auditorium, Gare Part-Dieu - Vivier Merle, Thiers - Lafayette,
      Collège Bellecombe, Charpennes - Charles Hernu, Le Tonkin, Condorcet, Université Lyon 1,
    ]
  - name: Rhônexpress
    mode: train
    colour: "#c8102e"
    headwayMinutes: 15
    rideMinutes: 29
    hasSeparateFare: true
    isApproximate: true
    stops: [
      Gare Part-Dieu - Villette, Vaulx-en-Velin - La Soie, Meyzieu Z.I., Aéroport Saint-Exupéry,
    ]
stations:
  Aéroport Saint-Exupéry: [45.7210, 5.0760]
  Ampère - Victor Hugo: [45.7530, 4.8292]
  Bellecour: [45.7573, 4.8332]
  Brotteaux: [45.7671, 4.8594]
  Charpennes - Charles Hernu: [45.7706, 4.8638]
  Collège Bellecombe: [45.7667, 4.8619]
  Condorcet: [45.7779, 4.8669]
  Cordeliers: [45.7633, 4.8358]
  Croix-Paquet: [45.7710, 4.8362]
  Croix-Rousse: [45.7745, 4.8318]
  Debourg: [45.7311, 4.8342]
  ENS Lyon: [45.7314, 4.8288]
  Foch: [45.7688, 4.8444]
  Fourvière: [45.7624, 4.8215]
  Gare Part-Dieu - Villette: [45.7607, 4.8620]
  Gare Part-Dieu - Vivier Merle: [45.7616, 4.8576]
  Garibaldi: [45.7516, 4.8535]
  Gorge de Loup: [45.7662, 4.8054]
  Grange Blanche: [45.7427, 4.8792]
  Gratte-Ciel: [45.7692, 4.8815]
  Guillotière: [45.7552, 4.8427]
  Halle Tony Garnier: [45.7317, 4.8229]
  Hénon: [45.7795, 4.8275]
  Hôtel de Région Montrochet: [45.7406, 4.8190]
  Hôtel de Ville - Louis Pradel: [45.7677, 4.8360]
  Jean Macé: [45.7456, 4.8423]
  Le Tonkin: [45.7741, 4.8640]
  Liberté: [45.7589, 4.8424]
  Masséna: [45.7696, 4.8534]
  Meyzieu Z.I.: [45.7677, 5.0316]
  Minimes - Théâtres romains: [45.7586, 4.8214]
  Monplaisir - Lumière: [45.7455, 4.8714]
  Musée des Confluences: [45.7336, 4.8189]
  Palais de Justice - Mairie du 3e: [45.7603, 4.8484]
  Part-Dieu - Auditorium: [45.7607, 4.8538]
  Perrache: [45.7496, 4.8269]
  Place des Archives: [45.7471, 4.8246]
  Place Guichard - Bourse du Travail: [45.7592, 4.8474]
  Place Jean Jaurès: [45.7376, 4.8373]
  Quai Claude Bernard: [45.7496, 4.8353]
  République - Villeurbanne: [45.7706, 4.8740]
  Rue de l'Université: [45.7512, 4.8390]
  Saint-André: [45.7529, 4.8410]
  Sainte-Blandine: [45.7442, 4.8221]
  Saint-Just: [45.7572, 4.8165]
  Sans Souci: [45.7476, 4.8652]
  Saxe - Gambetta: [45.7537, 4.8469]
  Saxe-Préfecture: [45.7601, 4.8453]
  Thiers - Lafayette: [45.7643, 4.8620]
  Université Lyon 1: [45.7809, 4.8663]
  Valmy: [45.7746, 4.8054]
  Vaulx-en-Velin - La Soie: [45.7612, 4.9222]
  Vieux Lyon - Cathédrale Saint-Jean: [45.7601, 4.8259]
