cityId: bordeaux
ticket: {price: 1.90, currency: EUR, year: 2025}
mainStation: {name: Bordeaux Saint-Jean, lat: 44.8259, lng: -0.5568}
airports:
  Mérignac: Aéroport
lines:
  - name: A
    mode: tram
    colour: "#802990"
    headwayMinutes: 5
    termini: [La Gardette (Bassens Carbon-Blanc), Le Haillan Rostand]
    stops: [
      Jardin Botanique, Stalingrad, Porte de Bourgogne, Place du Palais, Sainte-Catherine,
      Hôtel de Ville, Palais de Justice, Mériadeck,
    ]
  - name: B
    mode: tram
    colour: "#ed164b"
    headwayMinutes: 5
    termini: [France Alouette, Berges de la Garonne]
    stops: [
      Saint-Nicolas, Victoire, Musée d'Aquitaine, Hôtel de Ville, Gambetta - MADD, Grand Théâtre,
      Quinconces, CAPC, Chartrons, Cours du Médoc, Les Hangars, La Cité du Vin, Achard,
    ]
  - name: C
    mode: tram
    colour: "#cf56a0"
    headwayMinutes: 5
    termini: [Villenave-Pyrénées, Parc des Expositions]
    stops: [
      Belcier, Gare Saint-Jean, Tauzia, Sainte-Croix, Saint-Michel, Porte de Bourgogne,
      Place de la Bourse, Quinconces, Jardin Public, Place Paul Doumer,
    ]
  - name: D
    mode: tram
    colour: "#91619d"
    headwayMinutes: 8
    termini: [Cantinolle, Carle Vernet]
    stops: [
      Croix de Seguey, Fondaudège Museum, Quinconces, Place de la Bourse, Porte de Bourgogne,
      Saint-Michel, Sainte-Croix, Tauzia, Gare Saint-Jean, Belcier,
    ]
  - name: F
    mode: tram
    colour: "#f08700"
    headwayMinutes: 10
    termini: [Aéroport, Gare de Bègles]
    stops: [
      Aéroport, Caroline Aigle, Cadéra Issartier, Chemin Long, Mérignac Soleil, Quatre Chemins,
      Pierre Mendès-France, Alfred de Vigny, Fontaine d'Arlac, Peychotte, François Mitterrand,
      Saint-Augustin, Hôpital Pellegrin, Stade Chaban Delmas, Gaviniès, Hôtel de Police,
      Saint-Bruno - Hôtel de Région, Mériadeck, Palais de Justice, Hôtel de Ville,
      Sainte-Catherine, Place du Palais, Porte de Bourgogne, Saint-Michel, Sainte-Croix, Tauzia,
      Gare Saint-Jean,
    ]
stations:
  Achard: [44.8666, -0.5487]
  Aéroport: [44.8306, -0.7009]
  Alfred de Vigny: [44.8302, -0.6339]
  Belcier: [44.8225, -0.5521]
  Cadéra Issartier: [44.8357, -0.6820]
  CAPC: [44.8491, -0.5705]
  Caroline Aigle: [44.8352, -0.6897]
  Chartrons: [44.8528, -0.5676]
  Chemin Long: [44.8341, -0.6692]
  Cours du Médoc: [44.8559, -0.5632]
  Croix de Seguey: [44.8500, -0.5858]
  Fondaudège Museum: [44.8466, -0.5801]
  Fontaine d'Arlac: [44.8267, -0.6257]
  François Mitterrand: [44.8271, -0.6143]
  Gambetta - MADD: [44.8406, -0.5784]
  Gare Saint-Jean: [44.8259, -0.5568]
  Gaviniès: [44.8331, -0.5932]
  Grand Théâtre: [44.8421, -0.5753]
  Hôpital Pellegrin: [44.8302, -0.6046]
  Hôtel de Police: [44.8349, -0.5888]
  Hôtel de Ville: [44.8375, -0.5768]
  Jardin Botanique: [44.8430, -0.5554]
  Jardin Public: [44.8483, -0.5753]
  La Cité du Vin: [44.8607, -0.5532]
  Les Hangars: [44.8580, -0.5588]
  Mériadeck: [44.8381, -0.5843]
  Mérignac Soleil: [44.8312, -0.6568]
  Musée d'Aquitaine: [44.8355, -0.5753]
  Palais de Justice: [44.8363, -0.5816]
  Peychotte: [44.8266, -0.6200]
  Pierre Mendès-France: [44.8302, -0.6398]
  Place de la Bourse: [44.8416, -0.5697]
  Place du Palais: [44.8379, -0.5693]
  Place Paul Doumer: [44.8520, -0.5741]
  Porte de Bourgogne: [44.8372, -0.5663]
  Quatre Chemins: [44.8326, -0.6449]
  Quinconces: [44.8443, -0.5738]
  Saint-Augustin: [44.8288, -0.6103]
  Saint-Bruno - Hôtel de Région: [44.8374, -0.5893]
  Sainte-Catherine: [44.8376, -0.5733]
  Sainte-Croix: [44.8318, -0.5594]
  Saint-Michel: [44.8345, -0.5634]
  Saint-Nicolas: [44.8290, -0.5740]
  Stade Chaban Delmas: [44.8314, -0.5985]
  Stalingrad: [44.8403, -0.5598]
  Tauzia: [44.8291, -0.5585]
  Victoire: [44.8312, -0.5731]
