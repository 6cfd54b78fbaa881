export default {
    city: {
        name: 'City',
        layers: {
            towers: 'Towers',
            offices: 'Offices',
            flats: 'Flats',
            houses: 'Houses',
            parks: 'Parks',
            streets: 'Streets',
        },
        objects: {
            tower: 'Tower {{number}}',
            offices: 'Offices {{number}}',
            flats: 'Flats {{number}}',
            house: 'House {{number}}',
            park: 'Park {{number}}',
            trees: 'Trees {{number}}',
            pavement: 'Pavement {{number}}',
            roads: 'Roads',
        },
    },
};
