cityId: marseille
ticket: {price: 1.70, currency: EUR, year: 2025}
mainStation: {name: Marseille Saint-Charles, lat: 43.3024, lng: 5.3801}
airports:
  Provence: Aéroport Marseille Provence
islands:
  Frioul: [
    [43.2880, 5.2850], [43.2880, 5.3320], [43.2620, 5.3320], [43.2620, 5.2850],
  ]
lines:
  - name: M1
    mode: metro
    colour: "#0075be"
    headwayMinutes: 5
    termini: [La Fourragère, La Rose]
    stops: [
      Castellane, Estrangin - Préfecture, Vieux Port, Colbert, Saint-Charles, Réformés - Canebière,
      Cinq Avenues Longchamp,
    ]
  - name: M2
    mode: metro
    colour: "#e30513"
    headwayMinutes: 5
    termini: [Capitaine Gèze, Sainte-Marguerite Dromel]
    stops: [
      Joliette, Jules Guesde, Saint-Charles, Noailles, Notre-Dame du Mont Cours Julien, Castellane,
      Périer, Rond-Point du Prado, Sainte-Marguerite Dromel,
    ]
  - name: "60"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 12
    rideMinutes: 24
    isApproximate: true
    stops: [Mucem Saint-Jean, Vieux Port, Place de la Corderie, Notre-Dame de la Garde]
  - name: "83"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 12
    rideMinutes: 35
    isApproximate: true
    stops: [Vieux Port, Le Pharo, Vallon des Auffes, La Plage, Parc Borély, Rond-Point du Prado]
  - name: B1
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 6
    rideMinutes: 28
    isApproximate: true
    stops: [Castellane, Rond-Point du Prado, Le Corbusier, Luminy]
  - name: Frioul If Express
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 60
    termini: [Vieux-Port, Frioul]
    rideMinutes: 20
    hasSeparateFare: true
    isApproximate: true
    stops: [Vieux Port, Château d'If]
  - name: "91"
    mode: bus
    colour: "#f58220"
    headwayMinutes: 15
    rideMinutes: 27
    hasSeparateFare: true
    isApproximate: true
    stops: [Saint-Charles, Aéroport Marseille Provence]
stations:
  Aéroport Marseille Provence: [43.4410, 5.2225]
  Castellane: [43.2857, 5.3845]
  Château d'If: [43.2800, 5.3260]
  Cinq Avenues Longchamp: [43.3041, 5.3964]
  Colbert: [43.3003, 5.3744]
  Estrangin - Préfecture: [43.2902, 5.3780]
  Joliette: [43.3039, 5.3679]
  Jules Guesde: [43.3020, 5.3740]
  La Plage: [43.2615, 5.3720]
  Le Corbusier: [43.2620, 5.3980]
  Le Pharo: [43.2920, 5.3590]
  Luminy: [43.2325, 5.4370]
  Mucem Saint-Jean: [43.2965, 5.3625]
  Noailles: [43.2968, 5.3812]
  Notre-Dame de la Garde: [43.2840, 5.3705]
  Notre-Dame du Mont Cours Julien: [43.2926, 5.3837]
  Parc Borély: [43.2635, 5.3795]
  Périer: [43.2794, 5.3876]
  Place de la Corderie: [43.2900, 5.3710]
  Réformés - Canebière: [43.3004, 5.3862]
  Rond-Point du Prado: [43.2714, 5.3927]
  Saint-Charles: [43.3024, 5.3801]
  Sainte-Marguerite Dromel: [43.2707, 5.4024]
  Vallon des Auffes: [43.2850, 5.3505]
  Vieux Port: [43.2956, 5.3743]
