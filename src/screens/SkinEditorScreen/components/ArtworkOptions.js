import { useState } from 'react';
import { Image } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { PICTURES } from '../../../skins/catalogue/pictures';
import { GENRES } from '../../../skins/options';
import { useStyles } from '../styles';
import { Tile } from './Tiles';

export const firstArtwork = () => PICTURES[GENRES[0].id]()[0].id;

export function ArtworkOptions({ value, onChange }) {
  const styles = useStyles();
  const [genre, setGenre] = useState(value.split('/')[0]);
  return (
    <>
      <ChipRow label="Genre">
        {GENRES.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === genre} onPress={() => setGenre(id)} />
        ))}
      </ChipRow>
      <ChipRow wrap label="Pictures" style={styles.tiles}>
        {PICTURES[genre]().map(({ id, name, thumbnail }) => (
          <Tile key={id} name={name} selected={id === value} wide onPress={() => onChange(id)}>
            <Image source={thumbnail()} style={styles.pictureFace} />
          </Tile>
        ))}
      </ChipRow>
    </>
  );
}
