cityId: madrid
ticket: {price: 1.50, currency: EUR, year: 2025}
mainStation: {name: Madrid Puerta de Atocha, lat: 40.4070, lng: -3.6886}
otherStations:
  - name: Madrid Chamartín
    lat: 40.4722
    lng: -3.6826
    dayTrainCityIds: [
      segovia, avila, salamanca, valladolid, burgos, leon, oviedo, santander, bilbao,
      vitoria-gasteiz, san-sebastian, santiago-de-compostela, a-coruna, pontevedra, vigo, cuenca,
      valencia, alicante,
    ]
airports:
  Barajas: Aeropuerto T1-T2-T3
separateFareStations: [Aeropuerto T1-T2-T3, Aeropuerto T4]
lines:
  - name: L1
    mode: metro
    colour: "#67c0dd"
    headwayMinutes: 4
    termini: [Pinar de Chamartín, Valdecarros]
    stops: [
      Chamartín, Plaza de Castilla, Valdeacederas, Tetuán, Estrecho, Alvarado, Cuatro Caminos,
      Ríos Rosas, Iglesia, Bilbao, Tribunal, Gran Vía, Sol, Tirso de Molina, Antón Martín,
      Estación del Arte, Atocha, Menéndez Pelayo, Pacífico,
    ]
  - name: L2
    mode: metro
    colour: "#fb0f0c"
    headwayMinutes: 4
    termini: [Cuatro Caminos, Las Rosas]
    stops: [
      Cuatro Caminos, Canal, Quevedo, San Bernardo, Noviciado, Santo Domingo, Ópera, Sol, Sevilla,
      Banco de España, Retiro, Príncipe de Vergara, Goya, Manuel Becerra, Ventas,
    ]
  - name: L3
    mode: metro
    colour: "#ffdf00"
    headwayMinutes: 4
    termini: [Moncloa, El Casar]
    stops: [
      Moncloa, Argüelles, Ventura Rodríguez, Plaza de España, Callao, Sol, Lavapiés, Embajadores,
      Palos de la Frontera, Delicias, Legazpi,
    ]
  - name: L4
    mode: metro
    colour: "#824100"
    headwayMinutes: 4
    termini: [Pinar de Chamartín, Argüelles]
    stops: [
      Avenida de América, Diego de León, Lista, Goya, Velázquez, Serrano, Colón, Alonso Martínez,
      Bilbao, San Bernardo, Argüelles,
    ]
  - name: L5
    mode: metro
    colour: "#96bf0d"
    headwayMinutes: 4
    termini: [Casa de Campo, Alameda de Osuna]
    stops: [
      Pirámides, Acacias, Puerta de Toledo, La Latina, Ópera, Callao, Gran Vía, Chueca,
      Alonso Martínez, Rubén Darío, Núñez de Balboa, Diego de León, Ventas, El Carmen, Quintana,
      Pueblo Nuevo, Ciudad Lineal, Suanzes, Torre Arias, Canillejas, El Capricho,
    ]
  - name: L6
    mode: metro
    colour: "#939393"
    headwayMinutes: 4
    stops: [
      Laguna, Lucero, Alto de Extremadura, Puerta del Ángel, Príncipe Pío, Argüelles, Moncloa,
      Ciudad Universitaria, Vicente Aleixandre, Guzmán el Bueno, Cuatro Caminos,
      Nuevos Ministerios, República Argentina, Avenida de América, Diego de León, Manuel Becerra,
      O'Donnell, Sainz de Baranda, Conde de Casal, Pacífico, Méndez Álvaro, Arganzuela-Planetario,
      Legazpi, Usera, Plaza Elíptica, Opañel, Oporto, Carpetana, Laguna,
    ]
  - name: L8
    mode: metro
    colour: "#eba6c9"
    headwayMinutes: 5
    rideMinutes: 20
    stops: [
      Nuevos Ministerios, Colombia, Pinar del Rey, Mar de Cristal, Feria de Madrid,
      Aeropuerto T1-T2-T3, Barajas, Aeropuerto T4,
    ]
  - name: L9
    mode: metro
    colour: "#9c3293"
    headwayMinutes: 5
    termini: [Paco de Lucía, Arganda del Rey]
    stops: [
      Plaza de Castilla, Duque de Pastrana, Pío XII, Colombia, Concha Espina, Cruz del Rayo,
      Avenida de América, Núñez de Balboa, Príncipe de Vergara, Ibiza, Sainz de Baranda,
    ]
  - name: L10
    mode: metro
    colour: "#015396"
    headwayMinutes: 4
    termini: [Hospital Infanta Sofía, Puerta del Sur]
    stops: [
      Chamartín, Plaza de Castilla, Cuzco, Santiago Bernabéu, Nuevos Ministerios, Gregorio Marañón,
      Alonso Martínez, Tribunal, Plaza de España, Príncipe Pío, Lago,
    ]
  - name: Cercanías
    mode: train
    colour: "#e2001a"
    headwayMinutes: 60
    rideMinutes: 65
    hasSeparateFare: true
    isApproximate: true
    stops: [Atocha, Nuevos Ministerios, Chamartín, Villalba, El Escorial]
stations:
  Acacias: [40.4041, -3.7059]
  Aeropuerto T1-T2-T3: [40.4678, -3.5718]
  Aeropuerto T4: [40.4924, -3.5930]
  Alonso Martínez: [40.4278, -3.6961]
  Alto de Extremadura: [40.4101, -3.7382]
  Alvarado: [40.4501, -3.7035]
  Antón Martín: [40.4123, -3.6991]
  Arganzuela-Planetario: [40.3933, -3.6882]
  Argüelles: [40.4308, -3.7161]
  Atocha: [40.4070, -3.6886]
  Avenida de América: [40.4378, -3.6785]
  Banco de España: [40.4191, -3.6949]
  Barajas: [40.4761, -3.5832]
  Bilbao: [40.4293, -3.7011]
  Callao: [40.4203, -3.7060]
  Canal: [40.4389, -3.7044]
  Canillejas: [40.4491, -3.6086]
  Carpetana: [40.3929, -3.7410]
  Chamartín: [40.4740, -3.6827]
  Chueca: [40.4227, -3.6976]
  Ciudad Lineal: [40.4379, -3.6377]
  Ciudad Universitaria: [40.4439, -3.7262]
  Colombia: [40.4572, -3.6770]
  Colón: [40.4258, -3.6921]
  Concha Espina: [40.4513, -3.6776]
  Conde de Casal: [40.4078, -3.6701]
  Cruz del Rayo: [40.4445, -3.6785]
  Cuatro Caminos: [40.4463, -3.7038]
  Cuzco: [40.4595, -3.6900]
  Delicias: [40.3992, -3.6941]
  Diego de León: [40.4334, -3.6741]
  Duque de Pastrana: [40.4675, -3.6806]
  El Capricho: [40.4535, -3.5941]
  El Carmen: [40.4320, -3.6562]
  El Escorial: [40.5851, -4.1322]
  Embajadores: [40.4049, -3.7023]
  Estación del Arte: [40.4088, -3.6914]
  Estrecho: [40.4545, -3.7028]
  Feria de Madrid: [40.4639, -3.6158]
  Goya: [40.4246, -3.6765]
  Gran Vía: [40.4199, -3.7016]
  Gregorio Marañón: [40.4379, -3.6912]
  Guzmán el Bueno: [40.4465, -3.7128]
  Ibiza: [40.4184, -3.6788]
  Iglesia: [40.4353, -3.6989]
  Lago: [40.4165, -3.7350]
  Laguna: [40.3993, -3.7446]
  La Latina: [40.4116, -3.7081]
  Lavapiés: [40.4085, -3.7008]
  Legazpi: [40.3918, -3.6950]
  Lista: [40.4294, -3.6754]
  Lucero: [40.4050, -3.7453]
  Manuel Becerra: [40.4278, -3.6686]
  Mar de Cristal: [40.4699, -3.6386]
  Méndez Álvaro: [40.3957, -3.6797]
  Menéndez Pelayo: [40.4043, -3.6811]
  Moncloa: [40.4347, -3.7192]
  Noviciado: [40.4247, -3.7074]
  Nuevos Ministerios: [40.4457, -3.6924]
  Núñez de Balboa: [40.4326, -3.6796]
  O'Donnell: [40.4222, -3.6690]
  Opañel: [40.3869, -3.7232]
  Ópera: [40.4180, -3.7095]
  Oporto: [40.3886, -3.7317]
  Pacífico: [40.4018, -3.6749]
  Palos de la Frontera: [40.4031, -3.6947]
  Pinar del Rey: [40.4679, -3.6485]
  Pío XII: [40.4618, -3.6765]
  Pirámides: [40.4020, -3.7120]
  Plaza de Castilla: [40.4667, -3.6887]
  Plaza de España: [40.4239, -3.7107]
  Plaza Elíptica: [40.3851, -3.7173]
  Príncipe de Vergara: [40.4226, -3.6805]
  Príncipe Pío: [40.4211, -3.7194]
  Pueblo Nuevo: [40.4354, -3.6441]
  Puerta del Ángel: [40.4138, -3.7270]
  Puerta de Toledo: [40.4071, -3.7111]
  Quevedo: [40.4330, -3.7045]
  Quintana: [40.4331, -3.6481]
  República Argentina: [40.4443, -3.6846]
  Retiro: [40.4205, -3.6864]
  Ríos Rosas: [40.4416, -3.7016]
  Rubén Darío: [40.4330, -3.6897]
  Sainz de Baranda: [40.4147, -3.6696]
  San Bernardo: [40.4299, -3.7059]
  Santiago Bernabéu: [40.4524, -3.6907]
  Santo Domingo: [40.4208, -3.7083]
  Serrano: [40.4253, -3.6867]
  Sevilla: [40.4178, -3.6999]
  Sol: [40.4170, -3.7034]
  Suanzes: [40.4409, -3.6270]
  Tetuán: [40.4609, -3.6982]
  Tirso de Molina: [40.4124, -3.7044]
  Torre Arias: [40.4436, -3.6171]
  Tribunal: [40.4263, -3.7009]
  Usera: [40.3880, -3.7056]
  Valdeacederas: [40.4645, -3.6950]
  Velázquez: [40.4251, -3.6826]
  Ventas: [40.4310, -3.6638]
  Ventura Rodríguez: [40.4268, -3.7133]
  Vicente Aleixandre: [40.4464, -3.7192]
  Villalba: [40.6264, -4.0081]
